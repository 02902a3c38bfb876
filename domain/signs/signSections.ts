import { SIGN_CATEGORY_TITLES, type RoadSign, type SignCategory } from '../content/roadSign';
import { containsAllTerms } from '../search/searchTerms';

export interface SignSection {
  category: SignCategory;
  title: string;
  signs: RoadSign[];
}

/** Groups the signs that match every term, and leaves out categories with none. */
export function getSignSections(signs: RoadSign[], terms: string[]): SignSection[] {
  const categories = Object.keys(SIGN_CATEGORY_TITLES) as SignCategory[];
  return categories
    .map((category) => ({
      category,
      title: SIGN_CATEGORY_TITLES[category],
      signs: signs.filter(
        (sign) =>
          sign.category === category && containsAllTerms(`${sign.name} ${sign.meaning}`, terms),
      ),
    }))
    .filter((section) => section.signs.length > 0);
}
