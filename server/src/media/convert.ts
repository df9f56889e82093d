import pLimit from 'p-limit';
import sharp from 'sharp';
import {ApiError} from '../errors';
import {oneLargeJobAtATime} from '../memory';

const MAX_SIDE_PX = 1600;
const MAX_INPUT_PIXELS = 110_000_000;
/** A progressive or interlaced picture is decoded whole, at up to 8 bytes a pixel. */
const LARGE_PIXELS = 13_000_000;

const twoAtATime = pLimit(2);

// Only decoders for photographs: SVG, for one, is a program of sorts.
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Nsgif'].map(
    format => `VipsForeignLoad${format}Buffer`,
  ),
});
sharp.cache(false);

/** An upright JPEG of modest size. sharp writes no metadata unless asked, so no location survives. */
export const toPlainJpeg = async (upload: Buffer) => {
  try {
    const picture = sharp(upload, {
      limitInputPixels: MAX_INPUT_PIXELS,
      failOn: 'error',
    });
    const {width, height} = await picture.metadata();
    const queue =
      width * height > LARGE_PIXELS ? oneLargeJobAtATime : twoAtATime;
    return await queue(() =>
      picture
        .autoOrient()
        .resize(MAX_SIDE_PX, MAX_SIDE_PX, {
          fit: 'inside',
          withoutEnlargement: true,
        })
        .flatten({background: 'white'})
        .jpeg({quality: 82})
        .toBuffer(),
    );
  } catch {
    throw new ApiError(
      'not_an_image',
      'Send a JPEG, PNG, WebP or GIF of up to 110 megapixels.',
    );
  }
};
