/** What the stand-in language model says for advice and chat. It quotes the facts that it is sent. */

function linesUnder(prompt, heading) {
  const section = prompt.split('\n\n## ').find((each) => each.startsWith(heading));
  return section?.split('\n').slice(1) ?? [];
}

function chatReply(prompt) {
  const [answer] = linesUnder(prompt, 'The correct answer');
  const [advice] = linesUnder(prompt, 'The advice');
  const [, ...week] = linesUnder(prompt, 'This week');
  return answer ?? advice ?? `Here’s where you stand. ${week.slice(0, 3).join('. ')}.`;
}

export function adviceReply({ messages, response_format }) {
  if (response_format) return '{}';
  const note = /^Note: (.*)/s.exec(messages.at(-1).content)?.[1];
  return note ?? chatReply(messages[0].content);
}
