export type { Cache } from './cache';
export * from './client';
export type { Status } from './connection';
export type { Clock, Environment, KeyValueStore } from './environment';
export * from './session';
export * from './views';
