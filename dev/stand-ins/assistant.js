/** What the stand-in language model says for advice and chat. It quotes the facts that it is sent. */

function linesUnder(prompt, heading) {
  const section = prompt.split('\n\n## ').find((each) => each.startsWith(heading));
  return section?.split('\n').slice(1) ?? [];
}

function chatReply(summary, question) {
  const [answer] = linesUnder(question, 'The correct answer');
  const [advice] = linesUnder(question, 'The advice');
  const [, ...week] = linesUnder(summary, 'This week');
  return answer ?? advice ?? `Here’s where you stand. ${week.slice(0, 3).join('. ')}.`;
}

export function adviceReply({ messages, response_format }) {
  if (response_format) return '{}';
  const [instructions, last] = [messages[0].content, messages.at(-1).content];
  return instructions.startsWith('Reword')
    ? last.replace('Note: ', '')
    : chatReply(instructions, last);
}
