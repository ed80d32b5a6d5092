export { ownProvider as tryOutProvider } from './own';
