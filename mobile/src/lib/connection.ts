import { create } from "zustand";

interface Connection {
  hasNetwork: boolean;
  serverAnswers: boolean;
}

export const useConnection = create<Connection>(() => ({ hasNetwork: true, serverAnswers: true }));

export const isOnline = ({ hasNetwork, serverAnswers }: Connection): boolean =>
  hasNetwork && serverAnswers;
