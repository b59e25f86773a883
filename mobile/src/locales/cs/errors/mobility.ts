export const mobilityErrors = {};
