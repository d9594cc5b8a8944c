/** ASCII hosts with no credentials, so that the domain shown is the domain opened. */
const WEB_ADDRESS =
  /^(https?:\/\/)?((?:[a-z\d-]{1,63}\.){1,10}[a-z]{2,24})((?::\d{1,5})?(?:[/?#][^\s\\]*)?)$/i;

/** Null unless `text` is an http(s) address. A missing scheme means https. */
export function parseWebAddress(
  text: string,
): { url: string; domain: string } | null {
  const [, scheme = 'https://', host, remainder] = WEB_ADDRESS.exec(text) ?? [];
  if (!host) {
    return null;
  }
  const domain = host.toLowerCase();
  return { url: scheme.toLowerCase() + domain + remainder, domain };
}
