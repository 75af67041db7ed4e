import { sanitizeMailHtml } from './sanitizeMailHtml'

it.each([
  ['<p>Hi<script>alert(1)</script></p>', '<p>Hi</p>'],
  ['<p onclick="alert(1)" style="color:red">Hi</p>', '<p style="color:red">Hi</p>'],
  ['<a href="javascript:alert(1)">Hi</a>', '<a>Hi</a>'],
  ['<a href="https://example.com" target="_blank">Hi</a>', '<a href="https://example.com">Hi</a>'],
  ['<iframe src="https://example.com"></iframe>Hi', 'Hi'],
  ['<form action="https://example.com"><input name="a"></form>Hi', 'Hi'],
  ['<meta http-equiv="refresh" content="0;url=https://example.com">Hi', 'Hi'],
  ['<title>News</title><style>@import "https://example.com";</style>Hi', 'Hi'],
  ['<img src="cid:logo@example.com">', '<img src="cid:file.0" />'],
])('sanitises %s', async (html, expectedHtml) => {
  expect(await sanitizeMailHtml(html, new Map([['logo@example.com', 'file.0']]))).toBe(expectedHtml)
})
