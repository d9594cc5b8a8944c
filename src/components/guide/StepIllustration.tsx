import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { TutorialStep } from '../../modules/tutorials';
import { radii, useTheme, type Tone } from '../../theme';
import {
  BoardScene,
  DraftScene,
  TaskListScene,
} from './illustrations/taskScenes';
import {
  CaptureScene,
  ProgressScene,
  TimelineScene,
} from './illustrations/photoScenes';
import { CopyScene, PasteScene } from './illustrations/ticketScenes';

const VIEW_WIDTH = 320;
const VIEW_HEIGHT = 170;

const illustrations: Record<
  TutorialStep,
  { Scene: ComponentType; tone: Tone }
> = {
  record: { Scene: TimelineScene, tone: 'brand' },
  draft: { Scene: CaptureScene, tone: 'info' },
  team: { Scene: TaskListScene, tone: 'violet' },
  capture: { Scene: CaptureScene, tone: 'info' },
  recognize: { Scene: ProgressScene, tone: 'violet' },
  review: { Scene: DraftScene, tone: 'caution' },
  save: { Scene: BoardScene, tone: 'brand' },
  copy: { Scene: CopyScene, tone: 'violet' },
  paste: { Scene: PasteScene, tone: 'info' },
};

/** Decorative: the text of the step says everything that it shows. */
export function StepIllustration({ step }: { step: TutorialStep }) {
  const { tints } = useTheme();
  const { Scene, tone } = illustrations[step];
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: tints[tone] }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      >
        <Scene />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: VIEW_WIDTH / VIEW_HEIGHT,
    borderRadius: radii.field,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
