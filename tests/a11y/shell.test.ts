import { shellTour } from '../support/tours/shell';
import { walk } from './walk';

walk('shell', shellTour);
