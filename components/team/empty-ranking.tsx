import { MessageView, Pictogram } from '@/components/ui';
import { isReactiveMeasure, MEASURE_NAMES, type RankingMeasure } from '@/lib/team/ranking';

export function EmptyRanking({ measure }: { measure: RankingMeasure }) {
  const title = `No ${MEASURE_NAMES[measure]} ranking yet`;

  if (isReactiveMeasure(measure)) {
    return (
      <MessageView
        icon="pulse"
        title={title}
        message="It needs a contact time. Record drop jumps or repeated jumps in a Manual session."
      />
    );
  }
  return (
    <MessageView
      illustration={<Pictogram gesture={measure} />}
      title={title}
      message="A team test measures the whole squad in minutes, one athlete after another."
    />
  );
}
