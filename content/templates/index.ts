import freelanceStudio from './01-freelance-studio.json';
import tripPlanner from './02-trip-planner.json';
import musicPractice from './03-music-practice.json';
import homeBudget from './04-home-budget.json';
import researchNotes from './05-research-notes.json';
import habitTracker from './06-habit-tracker.json';

export const BUNDLED_TEMPLATES: readonly unknown[] = [
  freelanceStudio,
  tripPlanner,
  musicPractice,
  homeBudget,
  researchNotes,
  habitTracker,
];
