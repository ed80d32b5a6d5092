export * from './access/channels';
export * from './access/routing';
