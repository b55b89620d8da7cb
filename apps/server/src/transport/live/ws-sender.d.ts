import 'ws';

// ws made its framer public for broadcasts (websockets/ws#1016), but @types/ws leaves it out.
declare module 'ws' {
  const Sender: {
    frame: (data: Buffer, options: { fin: boolean; opcode: number; mask: false }) => Buffer[];
  };
}
