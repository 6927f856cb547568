import {findMissingMethods} from './methodSignatures';

describe('on iOS', () => {
  const header = `
@protocol NativeStoreSpec <RCTBridgeModule, RCTTurboModule>
- (NSString *)getName;
- (void)buy:(JS::NativeStore::Options &)options
    resolve:(RCTPromiseResolveBlock)resolve;
@end
@interface NativeStoreSpecBase : NSObject
- (void)setEventEmitterCallback:(Wrapper *)wrapper;
@end`;
  const implementation = `
- (NSString *)getName
{}
- (void)buy:(JS::NativeStore::Options &)order resolve:(RCTPromiseResolveBlock)resolve {}`;

  test('accepts an implementation of every protocol method', () => {
    expect(findMissingMethods('ios', header, implementation)).toEqual([]);
  });

  test.each([
    ['getName', 'name', 'getName'],
    ['resolve:', 'resolver:', 'buy:resolve:'],
  ])('reports %s written as %s', (original, replacement, expectedMethod) => {
    const source = implementation.replace(original, replacement);
    expect(findMissingMethods('ios', header, source)).toEqual([expectedMethod]);
  });
});

describe('on Android', () => {
  const spec = `
public abstract class NativeStoreSpec extends ReactContextBaseJavaModule {
  public abstract @Nullable String getTitle();
  public abstract void buy(@Nullable String id, double count, Promise promise);
}`;
  const implementation = `
  override fun getTitle(): String? = null
  override fun buy(
    id: String?,
    count: Double,
    promise: Promise,
  ) {}`;

  test('accepts an override of every abstract method', () => {
    expect(findMissingMethods('android', spec, implementation)).toEqual([]);
  });

  test.each([
    ['getTitle', 'title', 'getTitle()'],
    ['Double', 'Int', 'buy(String, Double, Promise)'],
  ])('reports %s written as %s', (original, replacement, expectedMethod) => {
    const source = implementation.replace(original, replacement);
    expect(findMissingMethods('android', spec, source)).toEqual([
      expectedMethod,
    ]);
  });
});
