/** A failure that trying again cannot mend, so a job that meets it is given up. */
export class FinalFailure extends Error {}
