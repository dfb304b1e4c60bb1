import type { WeekNumber } from '@psolace/core/programs';

export interface GuideSection {
  heading: string;
  body: string;
  listItems?: string[];
}

/** A two-minute read. It informs, and never advises on a treatment or a dose. */
export interface Guide {
  title: string;
  summary: string;
  sections: GuideSection[];
  appointmentQuestion: string;
}

export type ProgramGuides = Record<WeekNumber, Guide>;
