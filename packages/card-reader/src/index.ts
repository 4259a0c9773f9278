export type { GrayImage } from './image/gray-image';
export type { ModelRunner, RunModel } from './model-runner';
export { readCard } from './read-card';
