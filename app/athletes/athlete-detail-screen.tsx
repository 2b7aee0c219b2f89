import type { StackScreenProps } from '@/app/routes';
import { AthleteDetail } from '@/components/athletes/athlete-detail';
import { AthleteLoader } from '@/components/athletes/athlete-loader';
import { Canvas } from '@/components/ui';

export function AthleteDetailScreen({ navigation, route }: StackScreenProps<'AthleteDetail'>) {
  return (
    <AthleteLoader athleteId={route.params.athleteId}>
      {(athlete) => (
        <Canvas>
          <AthleteDetail key={athlete.id} athlete={athlete} onBack={navigation.goBack} />
        </Canvas>
      )}
    </AthleteLoader>
  );
}
