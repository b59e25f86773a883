export interface MapEngine {}
