import type * as Library from 'expo-linking';
import { subscribe } from '../native';
import { appProcess, phone } from '../state';

export const createURL: typeof Library.createURL = (path) => `junkmarket://${path}`;

export const getLinkingURL: typeof Library.getLinkingURL = () => phone.launchUrl;

export const getInitialURL: typeof Library.getInitialURL = async () => phone.launchUrl;

export const addEventListener = (...[, listener]: Parameters<typeof Library.addEventListener>) =>
  subscribe(appProcess.onLink, listener);
