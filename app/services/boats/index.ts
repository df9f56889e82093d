export {
  type BoatSettings,
  boatSubject,
  deleteBoat,
  editBoat,
  leaveBoat,
  registerBoat,
  sailNumberOf,
  selectMyBoat,
} from './boats';
export {
  addItem,
  checklistSubject,
  deleteItem,
  selectChecklist,
  type ShownItem,
  tickItem,
} from './checklist';
export {useChecklist, useMyBoats} from './hooks';
export {startBoats} from './upkeep';
