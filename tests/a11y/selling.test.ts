import { sellingTour } from '../support/tours/selling';
import { walk } from './walk';

walk('selling', sellingTour);
