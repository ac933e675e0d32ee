import type { ScoredShot } from '@shot-analysis/core';
import result from '@/assets/sample/result.json';
import video from '@/assets/sample/shot.mp4';
import { ShotReport } from '@/components/analysis/shot-report';
import { Banner, Button } from '@/components/ui';
import { useStartAnalysis } from '@/hooks/use-start-analysis';

const DURATION_SEC = 8;

export default function SampleScreen() {
  const start = useStartAnalysis({ replace: true });
  return (
    <ShotReport
      title="Sample result"
      shot={result as ScoredShot}
      video={video}
      durationSec={DURATION_SEC}
      shooter={{ heightCm: null }}
      caption="Sample"
      aboveVideo={
        <Banner
          icon="flask-outline"
          title="This is a sample"
          message="A drawn player, scored just as your shot will be."
        />
      }
      footer={<Button label="Analyse my shot" icon="videocam" onPress={start} />}
    />
  );
}
