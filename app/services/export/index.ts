export {
  type Exported,
  exportEverything,
  type ExportProgress,
} from './exportEverything';
