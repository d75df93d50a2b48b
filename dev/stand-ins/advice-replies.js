/** What the stand-in language model says for advice and chat, given the request's JSON body. */

export const adviceReply = (request) =>
  request.response_format ? '{}' : 'This is a canned reply from the stand-in language model.';
