import { togetherTour } from '../support/tours/together';
import { walk } from './walk';

walk('together', togetherTour);
