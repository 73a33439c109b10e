import { showDay, sumOf } from '@arena/shared';
import { useState, type ReactNode } from 'react';
import { Loaded, NothingHere, Notice, Screen, ScreenTitle, StaleNotice } from '../../components';
import { BasketChanges } from '../../components/basket/BasketChanges';
import { VenueOffersStrip } from '../../components/offers/VenueOffersStrip';
import { BasketBar } from '../../components/shop/BasketBar';
import { ChooseEventPrompt } from '../../components/ChooseEventPrompt';
import { DietSheet } from '../../components/shop/DietSheet';
import { ItemSheet } from '../../components/shop/ItemSheet';
import { ProductCard } from '../../components/shop/ProductCard';
import { ShelfList } from '../../components/shop/ShelfList';
import { ShopSearch } from '../../components/shop/ShopSearch';
import { useAddToBasket } from '../../hooks/useAddToBasket';
import type { TabProps } from '../../navigation/types';
import { stockShelves } from '../../rules/shelves';
import { useChosenEvent, useChosenEventId } from '../../stores/choice';
import { NO_NEEDS, useDietaryNeeds } from '../../stores/dietary-needs';
import type { Copy } from '../../stores/frame/saved-copies';
import { MENU_REFRESH_MS } from '../../stores/menu';
import { useShopFloor, type ShopFloor } from '../../stores/shop';

interface OfferFilter {
  offerId: string | undefined;
  onClearOffer: () => void;
}

export function ShopScreen({ route, navigation }: TabProps<'Shop'>): ReactNode {
  const eventId = useChosenEventId();
  if (!eventId)
    return (
      <Screen title="Shop">
        <ChooseEventPrompt things="menu and collection times" />
      </Screen>
    );
  return (
    <EventShop
      key={eventId}
      eventId={eventId}
      offerId={route.params?.offerId}
      onClearOffer={() => navigation.setParams({ offerId: undefined })}
    />
  );
}

function EventShop({ eventId, ...offer }: { eventId: string } & OfferFilter): ReactNode {
  const copy = useShopFloor(eventId, { everyMs: MENU_REFRESH_MS });
  const event = useChosenEvent().data;
  const subtitle = event && `${showDay(event.startsAt)} · ${event.title}`;
  const floor = copy.data;
  if (floor?.menu.takingOrders && floor.menu.items.length > 0)
    return <OpenShop copy={copy} floor={floor} subtitle={subtitle} {...offer} />;
  return (
    <Screen title="Shop" subtitle={subtitle} onRefresh={copy.refresh}>
      <Loaded copy={copy}>
        {({ menu }) =>
          menu.takingOrders ? (
            <NothingHere
              icon="fast-food-outline"
              title="The menu is not ready yet"
              message="Look again nearer the night."
            />
          ) : (
            <ChooseEventPrompt
              things="menu and collection times"
              title="This event is no longer taking orders"
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

interface OpenShopProps extends OfferFilter {
  copy: Copy<ShopFloor>;
  floor: ShopFloor;
  subtitle: string | undefined;
}

function OpenShop({ copy, floor, subtitle, offerId, onClearOffer }: OpenShopProps): ReactNode {
  const { menu, quote, basket } = floor;
  const [search, setSearch] = useState('');
  const [openKey, setOpenKey] = useState<string>();
  const [filtering, setFiltering] = useState(false);
  const { change, remark } = useAddToBasket(copy);
  const deal = floor.deals.find(({ id }) => id === offerId);
  const shelves = stockShelves(menu, { ...useDietaryNeeds(), search, deal });
  const opened = shelves.flatMap((shelf) => shelf.products).find(({ key }) => key === openKey);

  function showEverything(): void {
    setSearch('');
    useDietaryNeeds.setState(NO_NEEDS);
    onClearOffer();
  }

  const header = (
    <>
      <ScreenTitle title="Shop" subtitle={subtitle} />
      <StaleNotice copy={copy} />
      {!offerId && !search && <VenueOffersStrip eventId={menu.eventId} />}
      <ShopSearch search={search} onSearch={setSearch} onOpenFilters={() => setFiltering(true)} />
      {deal && (
        <Notice
          tone="accent"
          icon="pricetag-outline"
          text={deal.title}
          action={{ label: 'Show all', onPress: onClearOffer }}
        />
      )}
      {offerId && !deal && (
        <Notice
          text="That offer is no longer available to you, so this is the whole menu."
          onDismiss={onClearOffer}
        />
      )}
    </>
  );
  const footer = (remark || quote.lines.length > 0 || basket.changes.length > 0) && (
    <>
      {remark ? <Notice tone="waiting" text={remark} /> : <BasketChanges eventId={menu.eventId} />}
      {quote.lines.length > 0 && <BasketBar quote={quote} />}
    </>
  );

  return (
    <Screen scroll={false} flush footer={footer}>
      <ShelfList
        shelves={shelves}
        header={header}
        empty={
          <NothingHere
            icon="search-outline"
            title="Nothing matches"
            message="Try another word, or fewer filters."
            action={{ label: 'Show everything', onPress: showEverything }}
          />
        }
        renderProduct={(product) => (
          <ProductCard
            product={product}
            floor={floor}
            onChange={change}
            onOpen={() => setOpenKey(product.key)}
          />
        )}
        onRefresh={copy.refresh}
      />
      {opened && (
        <ItemSheet product={opened} floor={floor} onChange={change} onClose={() => setOpenKey(undefined)} />
      )}
      {filtering && (
        <DietSheet
          matches={sumOf(shelves, (shelf) => shelf.products.length)}
          onClose={() => setFiltering(false)}
        />
      )}
    </Screen>
  );
}
