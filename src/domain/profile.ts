export const NATIONS = [
  'england',
  'scotland',
  'wales',
  'northern_ireland',
] as const;
export type Nation = (typeof NATIONS)[number];

export const NATION_NAMES: Record<Nation, string> = {
  england: 'England',
  scotland: 'Scotland',
  wales: 'Wales',
  northern_ireland: 'Northern Ireland',
};

export const STUDY_LEVELS = [
  'undergraduate',
  'postgraduate_taught',
  'postgraduate_research',
] as const;
export type StudyLevel = (typeof STUDY_LEVELS)[number];

export const LEVEL_NAMES: Record<StudyLevel, string> = {
  undergraduate: 'Undergraduate',
  postgraduate_taught: 'Taught postgraduate',
  postgraduate_research: 'Research postgraduate',
};

export const FEE_STATUSES = ['home', 'eu', 'international'] as const;
export type FeeStatus = (typeof FEE_STATUSES)[number];

export const FEE_STATUS_NAMES: Record<FeeStatus, string> = {
  home: 'Home',
  eu: 'EU',
  international: 'International',
};

export const FLAGS = [
  'careLeaver',
  'estranged',
  'carer',
  'disabled',
  'parent',
  'mature',
] as const;
export type Flag = (typeof FLAGS)[number];

export const FLAG_NAMES: Record<Flag, string> = {
  careLeaver: 'Care leaver',
  estranged: 'Estranged',
  carer: 'Carer',
  disabled: 'Disabled',
  parent: 'Parent',
  mature: 'Mature student',
};

export const STUDY_YEARS = [1, 2, 3, 4, 5, 6, 7] as const;

/** The name is kept so that it outlives the catalogue's row. "Other" has no id. */
export interface UniversityChoice {
  universityId: string | null;
  universityName: string;
}

export const OTHER_UNIVERSITY: UniversityChoice = {
  universityId: null,
  universityName: 'Other',
};

export interface ProfileAnswers extends UniversityChoice {
  year: number;
  level: StudyLevel;
  feeStatus: FeeStatus;
  /** Where the student lived before the course. */
  homeNation: Nation | null;
  flags: Flag[];
}

export interface Profile extends ProfileAnswers {
  id: string;
  createdAt: string;
  updatedAt: string;
}
