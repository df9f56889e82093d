export {isoNow} from '@sailtrack/core/time';
