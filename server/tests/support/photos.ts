import sharp from 'sharp';
import {type Account, ok} from './client';

export const blankPicture = (width = 40, height = 30) =>
  sharp({create: {width, height, channels: 3, background: 'navy'}});

export const formWith = (file: Uint8Array | string) => {
  const form = new FormData();
  form.append(
    'file',
    new Blob([Buffer.from(file)], {type: 'image/jpeg'}),
    'photo.jpg',
  );
  return form;
};

/** Returns the photo's link. */
export const uploadPhoto = async (sailor: Account) => {
  const jpeg = await blankPicture().jpeg().toBuffer();
  return (await ok(sailor.post('/media', formWith(jpeg)))).url;
};
