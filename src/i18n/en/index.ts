export { common } from './common';
export { drag } from './drag';
export { objectTypes } from './objectTypes';
export { shell } from './shell';
export { storage } from './storage';
export { time } from './time';
