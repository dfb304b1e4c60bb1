import type { BodyPoint } from '@psolace/core/photos';
import type { CameraType } from 'expo-camera';
import { useState } from 'react';

import { usePhotoCover } from './use-photo-cover';

const NEXT_TIMER_SECONDS = { 0: 3, 3: 10, 10: 0 } as const;

export interface CameraSettings {
  facing: CameraType;
  timerSeconds: number;
  isOverlayOn: boolean;
  isLightOn: boolean;
  toggleFacing: () => void;
  cycleTimer: () => void;
  toggleOverlay: () => void;
  toggleLight: () => void;
}

/** Held above the camera step, so that a retake keeps the lens, timer, light and overlay. */
export function useCameraSettings(bodyPoint: BodyPoint): CameraSettings {
  const [facing, setFacing] = useState<CameraType>('back');
  const [timerSeconds, setTimerSeconds] = useState<keyof typeof NEXT_TIMER_SECONDS>(0);
  const [isLightOn, setIsLightOn] = useState(false);
  const [isOverlayEnabled, setIsOverlayEnabled] = useState(true);
  const { isCovered, revealPhotos } = usePhotoCover(bodyPoint);
  const isOverlayOn = isOverlayEnabled && !isCovered;
  return {
    facing,
    timerSeconds,
    isOverlayOn,
    // The front lens has no torch.
    isLightOn: isLightOn && facing === 'back',
    toggleFacing: () => setFacing(facing === 'back' ? 'front' : 'back'),
    cycleTimer: () => setTimerSeconds(NEXT_TIMER_SECONDS[timerSeconds]),
    toggleOverlay: () => {
      revealPhotos();
      setIsOverlayEnabled(!isOverlayOn);
    },
    toggleLight: () => setIsLightOn(!isLightOn),
  };
}
