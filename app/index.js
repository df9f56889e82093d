import './helpers/polyfills';
import {launch} from './launch';

launch('sailtrack://');
