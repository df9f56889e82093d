import type {View} from 'react-native';

const asDataUrl = async (url: string) => {
  const reader = new FileReader();
  reader.readAsDataURL(await (await fetch(url)).blob());
  await new Promise(resolve => (reader.onloadend = resolve));
  return String(reader.result);
};

/** view-shot paints the web's images opaque, so the view's SVG is drawn on a canvas instead. */
export const capturePng = async (
  view: View,
  {width, height}: {width: number; height: number},
): Promise<string> => {
  const svg = (view as unknown as HTMLElement)
    .querySelector('svg')!
    .cloneNode(true) as SVGElement;
  // An SVG that is shown as an image loads nothing, so its photo has to be inside it.
  for (const photo of svg.querySelectorAll('image')) {
    photo.href.baseVal = await asDataUrl(photo.href.baseVal);
  }
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
  await image.decode();
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')!.drawImage(image, 0, 0, width, height);
  return URL.createObjectURL(await canvas.convertToBlob());
};
