export {pairsTogether, sailsNear} from './matching';
export {nearbyRoutes} from './routes';
