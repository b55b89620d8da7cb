import type { ReactNode } from 'react';
import { QrCode } from '@/components/qr-code';
import { ReachNotice } from '@/components/reach-notice';
import { Figure, Prose } from '@/components/text';

const QR_SIZE = 176;

interface CodeToShareProps {
  of: 'invite' | 'pass';
  code: string;
  link: string;
  advice: string;
}

export function CodeToShare({ of, code, link, advice }: CodeToShareProps): ReactNode {
  return (
    <>
      <QrCode value={link} size={QR_SIZE} label={`QR code of the ${of}`} />
      <Figure selectable tone="live" className="text-center tracking-widest">
        {code}
      </Figure>
      <Prose selectable size="xs" className="text-center">
        {link}
      </Prose>
      <Prose tone="quiet" className="text-center">
        {advice}
      </Prose>
      <ReachNotice url={link} />
    </>
  );
}
