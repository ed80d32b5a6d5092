import { buyingTour } from '../support/tours/buying';
import { walk } from './walk';

walk('buying', buyingTour);
