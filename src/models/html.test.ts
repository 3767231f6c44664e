import { html } from './html';

it('escapes every character that has a meaning in markup', () => {
  expect(html`${`<b>&"'`}`.markup).toBe('&lt;b&gt;&amp;&quot;&#39;');
});

it('escapes a nested template only once', () => {
  expect(html`${['&', html`<i>${'&'}</i>`]}`.markup).toBe('&amp;<i>&amp;</i>');
});

it('prints zero, but nothing for false, null and undefined', () => {
  expect(html`${[0, false, null, undefined]}`.markup).toBe('0');
});
