import {
  DoubleSide,
  FrontSide,
  Matrix4,
  NotEqualStencilFunc,
  ReplaceStencilOp,
  ShaderMaterial,
  Uniform,
  Vector3,
  type Texture,
} from 'three';
import {
  PLANAR_SHADOW_FRAGMENT_SHADER,
  PLANAR_SHADOW_VERTEX_SHADER,
  SURFACE_FRAGMENT_SHADER,
  SURFACE_VERTEX_SHADER,
} from './shaders';
import type { Weather } from './weather';

/** Opaque meshes are drawn first, then transparent ones; each group in this order. */
export const RENDER_ORDER = {
  solid: 0,
  cutout: 1,
  ground: 2,
  terrain: 3,
  sky: 4,
  decal: 5,
  vehicleBody: 6,
  glow: 7,
};

/** Layers that the static shadow pass draws. */
export const SHADOW_LAYERS = { solid: 1, cutout: 2 };

export interface SurfaceOptions {
  map?: Texture;
  hasVertexColours?: boolean;
  isCutout?: boolean;
  isBlended?: boolean;
  isGlossy?: boolean;
  /** Reflects the sky in rain. */
  isPaved?: boolean;
  /** Lit from inside at dusk. */
  isIlluminated?: boolean;
}

/** Creates materials that share one clip's weather, shadow map and reflection map. */
export class MaterialFactory {
  readonly uniforms;

  constructor(
    readonly weather: Weather,
    readonly sunDirection: Vector3,
  ) {
    this.uniforms = {
      shadowMap: new Uniform<Texture | null>(null),
      shadowMatrix: new Uniform(new Matrix4()),
      reflectionMap: new Uniform<Texture | null>(null),
      sunDirection: new Uniform(sunDirection),
      skyLight: new Uniform(new Vector3(...weather.skyLight)),
      groundLight: new Uniform(new Vector3(...weather.groundLight)),
      sunLight: new Uniform(new Vector3(...weather.sunLight)),
      fogColour: new Uniform(new Vector3(...weather.fogColour)),
      fogDensity: new Uniform(weather.fogDensity),
    };
  }

  createSurface(options: SurfaceOptions = {}): ShaderMaterial {
    const { hasShadows, isDark, isWet } = this.weather;
    return new ShaderMaterial({
      vertexShader: SURFACE_VERTEX_SHADER,
      fragmentShader: SURFACE_FRAGMENT_SHADER,
      uniforms: { ...this.uniforms, colourMap: new Uniform(options.map ?? null) },
      vertexColors: options.hasVertexColours ?? true,
      transparent: options.isBlended ?? false,
      side: options.isCutout ? DoubleSide : FrontSide,
      defines: {
        TEXTURED: Boolean(options.map),
        CUTOUT: Boolean(options.isCutout),
        GLOSSY: Boolean(options.isGlossy),
        SHADOWED: Boolean(hasShadows),
        HEADLAMPS: Boolean(isDark),
        EMISSIVE: Boolean(isDark && options.isIlluminated),
        WET: Boolean(isWet && options.isPaved),
      },
    });
  }

  /** The stencil test stops overlapping triangles from darkening a pixel twice. */
  createPlanarShadow(groundHeight: Uniform<number>): ShaderMaterial {
    return new ShaderMaterial({
      vertexShader: PLANAR_SHADOW_VERTEX_SHADER,
      fragmentShader: PLANAR_SHADOW_FRAGMENT_SHADER,
      uniforms: { ...this.uniforms, groundHeight },
      transparent: true,
      depthWrite: false,
      stencilWrite: true,
      stencilRef: 1,
      stencilFunc: NotEqualStencilFunc,
      stencilZPass: ReplaceStencilOp,
    });
  }
}
