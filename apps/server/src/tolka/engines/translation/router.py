import math
from collections import defaultdict
from collections.abc import Collection, Iterable
from itertools import pairwise
from typing import NamedTuple

from tolka.engines.translation.base import LanguagePair, TranslationEngine

# Every model translates to or from English, except Apertium's Romance pairs, which use Spanish.
PIVOT_SEQUENCES = [(), ("en",), ("es",), ("en", "es"), ("es", "en")]


class Leg(NamedTuple):
    engine: TranslationEngine
    pair: LanguagePair

    @property
    def quality(self) -> float:
        return self.engine.pairs[self.pair]


Route = list[Leg]


class Router:
    def __init__(self, engines: Iterable[TranslationEngine]) -> None:
        self._legs: dict[LanguagePair, list[Leg]] = defaultdict(list)
        for engine in engines:
            for pair in engine.pairs:
                self._legs[pair].append(Leg(engine, pair))
        self.source_languages = frozenset(pair.source for pair in self._legs)
        self.target_languages = frozenset(pair.target for pair in self._legs)

    def find_route(self, pair: LanguagePair, excluded_legs: Collection[Leg] = ()) -> Route | None:
        """Return the route with the highest product of its legs' qualities."""
        routes = []
        for pivots in PIVOT_SEQUENCES:
            if pair.source in pivots or pair.target in pivots:
                continue
            steps = [LanguagePair(*step) for step in pairwise([pair.source, *pivots, pair.target])]
            route = [leg for step in steps if (leg := self._find_leg(step, excluded_legs))]
            if len(route) == len(steps):
                routes.append(route)
        return max(routes, key=lambda route: math.prod(leg.quality for leg in route), default=None)

    def _find_leg(self, pair: LanguagePair, excluded_legs: Collection[Leg]) -> Leg | None:
        legs = [leg for leg in self._legs.get(pair, []) if leg not in excluded_legs]
        return max(legs, key=lambda leg: leg.quality, default=None)
