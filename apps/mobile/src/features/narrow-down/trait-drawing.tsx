import type { TraitOptionId, TraitQuestionId } from '@lawn/agronomy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { DRAWING_COLORS } from '@/ui';
import * as leaf from './drawings/leaf-drawings';
import * as plant from './drawings/plant-drawings';
import { SEED_HEAD_DRAWINGS } from './drawings/seed-head-drawings';
import { DRAWING_HEIGHT, DRAWING_WIDTH, type Shape } from './drawings/shapes';

const DRAWINGS: Record<TraitQuestionId, Partial<Record<TraitOptionId, Shape[]>>> = {
  runners: plant.RUNNER_DRAWINGS,
  blade_width: leaf.BLADE_WIDTH_DRAWINGS,
  leaf_tip: leaf.LEAF_TIP_DRAWINGS,
  vernation: leaf.VERNATION_DRAWINGS,
  stem_shape: leaf.STEM_SHAPE_DRAWINGS,
  winter_color: plant.WINTER_COLOR_DRAWINGS,
  seed_head: SEED_HEAD_DRAWINGS,
  collar: leaf.COLLAR_DRAWINGS,
  leaf_underside: leaf.LEAF_UNDERSIDE_DRAWINGS,
  leaf_veins: leaf.LEAF_VEIN_DRAWINGS,
  leaf_hairs: leaf.LEAF_HAIR_DRAWINGS,
  stiffness: plant.STIFFNESS_DRAWINGS,
  base_color: plant.BASE_COLOR_DRAWINGS,
  runner_thickness: plant.RUNNER_THICKNESS_DRAWINGS,
  runner_leaves: plant.RUNNER_LEAF_DRAWINGS,
  smell: plant.SMELL_DRAWINGS,
} satisfies { [QuestionId in TraitQuestionId]: Record<TraitOptionId<QuestionId>, Shape[]> };

interface TraitDrawingProps {
  questionId: TraitQuestionId;
  optionId: TraitOptionId;
}

export function TraitDrawing({ questionId, optionId }: TraitDrawingProps): ReactNode {
  return (
    <View aria-hidden style={styles.canvas}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${DRAWING_WIDTH} ${DRAWING_HEIGHT}`}>
        {DRAWINGS[questionId][optionId]?.map(({ path, fill, stroke, ...props }, index) => (
          <Path
            key={index}
            {...props}
            d={path}
            fill={fill ? DRAWING_COLORS[fill] : 'none'}
            stroke={stroke && DRAWING_COLORS[stroke]}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { width: '100%', aspectRatio: DRAWING_WIDTH / DRAWING_HEIGHT } });
