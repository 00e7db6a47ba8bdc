import { parseServerUrl } from './serverUrl';

describe('parseServerUrl', () => {
  it.each([
    ['team.example.com', 'https://team.example.com'],
    [' HTTPS://Team.Example.com/ ', 'https://team.example.com'],
    ['team.example.com:8443', 'https://team.example.com:8443'],
    ['example.com/crewline/?source=mail#top', 'https://example.com/crewline'],
  ])('normalizes "%s"', (input, serverUrl) => {
    expect(parseServerUrl(input, false)).toEqual({ serverUrl });
  });

  it.each(['', 'my team', 'nadia@example.com', 'ftp://example.com'])('rejects "%s"', (input) => {
    expect(parseServerUrl(input, false)).toEqual({ errorCode: 'server_url_invalid' });
  });

  it('rejects HTTP in a release build', () => {
    expect(parseServerUrl('http://example.com', false)).toEqual({
      errorCode: 'server_url_insecure',
    });
  });

  it('accepts HTTP in a development build', () => {
    expect(parseServerUrl('http://localhost:8000', true)).toEqual({
      serverUrl: 'http://localhost:8000',
    });
  });
});
