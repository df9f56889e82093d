import './shell/polyfills';
import {launch} from './shell/launch';

launch('sailtrack://');
