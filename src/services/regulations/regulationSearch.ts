import type { RegulationLink } from '../../types/reference';
import { matchesQuery } from '../common/searchText';

export function getLinkHost(link: RegulationLink): string {
  return link.url.split('/')[2].replace(/^www\./, '');
}

/** The Official Gazette shows a text as first published, without later amendments. */
export function isGazetteLink(link: RegulationLink): boolean {
  return getLinkHost(link) === 'uradni-list.si';
}

/** Matches titles and summaries in both languages; the result is in display order. */
export function searchRegulationLinks(
  links: readonly RegulationLink[],
  query: string,
): readonly RegulationLink[] {
  return links
    .filter(link =>
      matchesQuery(
        [link.title.sl, link.title.en, link.summary.sl, link.summary.en, getLinkHost(link)].join(
          '\n',
        ),
        query,
      ),
    )
    .sort((left, right) => left.order - right.order);
}
