import { splitIntoChunks } from '@psolace/core/collections';
import {
  BODY_FIGURE_SIZE,
  BODY_LANDMARK_PATHS,
  BODY_OUTLINE_PATH,
  type BodyPoint,
  type Photo,
} from '@psolace/core/photos';
import type { PhotoGroup } from '@psolace/core/summary';

import { lightColors } from '@/constants/colors';
import { i18n } from '@/i18n';
import { formatPhotoDateTime } from '@/i18n/describe-photo';

import { type Html, html } from './html';
import type { PdfAssets } from './pdf-assets';

const PHOTOS_PER_ROW = 3;

function renderBodyFigure({ side, x, y }: BodyPoint): Html {
  const { width, height } = BODY_FIGURE_SIZE;
  return html`<svg
    viewBox="0 0 ${width} ${height}"
    stroke="${lightColors.primary}"
    stroke-width="3"
  >
    <path d="${BODY_OUTLINE_PATH}" fill="${lightColors.primaryContainer}" />
    <path d="${BODY_LANDMARK_PATHS[side]}" fill="none" />
    <circle cx="${x * width}" cy="${y * height}" r="20" fill="${lightColors.text}" stroke="white" />
  </svg>`;
}

function renderPhoto(photo: Photo, { photoUris }: PdfAssets): Html {
  const uri = photoUris.get(photo.id);
  return html`<figure>
    ${uri ? html`<img alt="" src="${uri}" />` : html`<p>${i18n.t('photos:photoMissing')}</p>`}
    <figcaption>
      <time>${formatPhotoDateTime(photo)}</time>
      <p class="secondary" dir="auto">${photo.caption}</p>
    </figcaption>
  </figure>`;
}

export function renderPhotoRows({ bodyPoint, photos }: PhotoGroup, assets: PdfAssets): Html[] {
  return splitIntoChunks(photos, PHOTOS_PER_ROW).map(
    (rowPhotos) =>
      html`<div class="photo-row">
        ${renderBodyFigure(bodyPoint)} ${rowPhotos.map((photo) => renderPhoto(photo, assets))}
      </div>`,
  );
}
