import type { ChartFacts } from '@astrology/contract/chart';
import type { ReactElement } from 'react';
import { BaziBoard } from './bazi/BaziBoard';
import { JinkouBoard } from './boards/JinkouBoard';
import { LiurenBoard } from './boards/LiurenBoard';
import { QimenBoard } from './boards/QimenBoard';
import { ZiweiBoard } from './boards/ZiweiBoard';
import { LiuyaoBoard } from './hexagram/LiuyaoBoard';
import { MeihuaBoard } from './hexagram/MeihuaBoard';
import { YarrowBoard } from './hexagram/YarrowBoard';

export function ChartBoard({ chart }: { chart: ChartFacts }): ReactElement {
  switch (chart.system) {
    case 'bazi':
      return <BaziBoard chart={chart.payload} />;
    case 'ziwei':
      return <ZiweiBoard chart={chart.payload} />;
    case 'qimen':
      return <QimenBoard cast={chart.payload} />;
    case 'liuren':
      return <LiurenBoard cast={chart.payload} />;
    case 'liuyao':
      return <LiuyaoBoard cast={chart.payload} />;
    case 'meihua':
      return <MeihuaBoard lines={chart.payload.lines} />;
    case 'yarrow':
      return <YarrowBoard lines={chart.payload.lines} />;
    case 'jinkou':
      return <JinkouBoard cast={chart.payload} />;
  }
}
