export {sailsNear} from './matching';
export {nearbyRoutes} from './routes';
