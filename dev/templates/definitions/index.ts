import { freelanceStudio } from './freelanceStudio';
import { habitTracker } from './habitTracker';
import { homeBudget } from './homeBudget';
import { musicPractice } from './musicPractice';
import { researchNotes } from './researchNotes';
import { tripPlanner } from './tripPlanner';

export const TEMPLATE_DEFINITIONS = [
  freelanceStudio,
  tripPlanner,
  musicPractice,
  homeBudget,
  researchNotes,
  habitTracker,
];
