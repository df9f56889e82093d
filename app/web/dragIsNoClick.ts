const SWIPE_PX = 30;

let pressedX = 0;

// A row that is swiped with a mouse moves along under it, so the browser would also report a click.
addEventListener('pointerdown', ({clientX}) => (pressedX = clientX), true);
addEventListener(
  'click',
  event => {
    const byPointer = event.detail > 0;
    if (byPointer && Math.abs(event.clientX - pressedX) > SWIPE_PX) {
      event.stopPropagation();
    }
  },
  true,
);
