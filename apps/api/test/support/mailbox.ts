import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { createInterface } from 'node:readline';

const unquote = (body: string) =>
  body.replace(/=\n/g, '').replace(/=([0-9A-F]{2})/g, (_, hex) => String.fromCharCode(parseInt(hex, 16)));

/** Just enough of an SMTP server to take mail from nodemailer, on a free loopback port. */
export async function openMailbox() {
  const mails: { to: string; text: string; link: string }[] = [];
  const refused = new Set<string>();
  const server = createServer((socket) => {
    let to = '';
    let data: string[] | null = null;
    const answer = (line: string) => socket.write(`${line}\r\n`);
    answer('220 mailbox');
    const lines = createInterface({ input: socket, crlfDelay: Infinity });
    lines.on('error', () => socket.destroy());
    lines.on('line', (line) => {
      if (data && line !== '.') return data.push(line);
      if (data) {
        const text = unquote(data.join('\n'));
        mails.push({ to, text, link: /https?:\/\/\S+/.exec(text)?.[0] ?? '' });
        data = null;
        return answer('250 kept');
      }
      if (line.startsWith('RCPT')) {
        to = /<(.*)>/.exec(line)![1]!;
        return answer(refused.has(to) ? `550 no mailbox for ${to}` : '250 ok');
      }
      if (line === 'DATA') data = [];
      return answer(data ? '354 go on' : '250 ok');
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    to: (address: string) => mails.filter((mail) => mail.to === address),
    refuse: (address: string) => refused.add(address),
    close: () => server.close(),
  };
}
