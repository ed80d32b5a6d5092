import { operatorTour } from '../support/tours/operator';
import { walk } from './walk';

walk('operator', operatorTour);
