import type {Bounds} from '@sailtrack/core/track';
import {
  createPack,
  deletePack,
  listPacks,
  resumePack,
} from '../device/chartPacks';
import type {PackListener} from '../device/chartPacks.types';
import {
  areaAdded,
  areaChanged,
  areaDeleted,
  selectChartAreas,
} from '../store/chartAreas';
import {selectOnline} from '../store/network';
import {selectServerUrl} from '../store/session';
import {store} from '../store/store';
import {watch} from '../store/watch';

const listener: PackListener = {
  onProgress: pack => store.dispatch(areaChanged({...pack, stalled: false})),
  onFailure: id => store.dispatch(areaChanged({id, stalled: true})),
};

export const resumeArea = async (id: string) => {
  store.dispatch(areaChanged({id, stalled: false}));
  await resumePack(id, listener).catch(() => listener.onFailure(id));
};

export const saveArea = async (bounds: Bounds) => {
  const pack = await createPack(selectServerUrl(store.getState()), bounds);
  store.dispatch(areaAdded({...pack, stalled: false}));
  await resumeArea(pack.id);
};

export const deleteArea = async (id: string) => {
  await deletePack(id);
  store.dispatch(areaDeleted(id));
};

const resumeStalled = () => {
  const state = store.getState();
  if (selectOnline(state)) {
    selectChartAreas(state)
      .filter(({stalled}) => stalled)
      .forEach(({id}) => resumeArea(id));
  }
};

/** Lists the saved areas, and finishes those that a restart or a lost connection cut short. */
export const startChartAreas = async () => {
  for (const pack of await listPacks()) {
    store.dispatch(areaAdded({...pack, stalled: pack.progress < 1}));
  }
  resumeStalled();
  watch(selectOnline, resumeStalled);
};
