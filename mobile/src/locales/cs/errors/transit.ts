export const transitErrors = {
  LINE_NOT_FOUND: "Tato linka v platném jízdním řádu není.",
  STOP_NOT_FOUND: "Tato zastávka v platném jízdním řádu není.",
};
