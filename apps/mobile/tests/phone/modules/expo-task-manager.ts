import type * as Library from 'expo-task-manager';
import { appProcess } from '../state';

export const defineTask: typeof Library.defineTask = (name, executor) => {
  appProcess.tasks.set(name, executor);
};
