import { BODY_FIGURE_SIZE, type BodyPosition } from '@psolace/core/photos';
import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { BodyOutline } from '@/components/photos/BodyOutline';
import type { Database } from '@/db/database';

import { pressControl } from './interactions';
import { flushUpdates, launchDiary } from './render-app';

export async function tapFigure({ side, x, y }: BodyPosition): Promise<void> {
  const width: number = screen.UNSAFE_getAllByType(BodyOutline)[0]!.props.width;
  const height = (width * BODY_FIGURE_SIZE.height) / BODY_FIGURE_SIZE.width;
  act(() =>
    fireGestureHandler(getByGestureTestId(`figure-${side}`), [
      { state: State.ACTIVE, x: x * width, y: y * height },
    ]),
  );
  await flushUpdates();
}

export async function openCameraForNewPoint(): Promise<Database> {
  const database = await launchDiary({ href: '/photos' });
  await tapFigure({ side: 'front', x: 0.74, y: 0.36 });
  await pressControl('Add photo');
  return database;
}

export async function acceptAndSavePhoto(): Promise<void> {
  await pressControl('Use photo');
  await pressControl('Save photo');
}
