// A browser covers the dead spot with an element. That also guards fields and charts, and a script
// that drives the page can see it, and so waits where it would otherwise lose a click.
import type {MouseEvent} from 'react';
import {DOUBLE_TAP_MS, type Spot, spotOf} from './tapSpot';

const deaden = ({left, top, right, bottom}: Spot) => {
  const cover = document.createElement('div');
  cover.className = 'tapped';
  Object.assign(cover.style, {
    left: `${left}px`,
    top: `${top}px`,
    width: `${right - left}px`,
    height: `${bottom - top}px`,
  });
  // The focus stays where the first tap put it.
  cover.onmousedown = event => event.preventDefault();
  document.body.append(cover);
  // Unlike a timer, an animation ends only after the taps that queued up while the page was busy.
  cover.animate(null, DOUBLE_TAP_MS).onfinish = () => cover.remove();
};

export const acceptTap = (event: MouseEvent, repeats?: boolean): boolean => {
  const {detail: clicks, clientX: x, clientY: y, currentTarget} = event;
  if (clicks > 0 && !repeats) {
    deaden(spotOf({x, y}, currentTarget.getBoundingClientRect()));
  }
  return true;
};

/** Here the bars and the swipe actions are made of the kit's own controls. */
export const acceptUnplacedTap = (): boolean => true;
