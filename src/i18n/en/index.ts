export { shell } from './shell';
export { time } from './time';
