export const journeyErrors = {
  NO_STOP_NEARBY: "Start nebo cíl je příliš daleko od zastávek. Zvolte jiné místo.",
  OUTSIDE_TIMETABLE: "Pro tento den nemáme jízdní řád. Zvolte jiné datum.",
};
