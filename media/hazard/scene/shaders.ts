// Lighting and fog are evaluated per vertex, as a shaded colour and a sunlit increment, so that the
// fragment stage needs one colour tap and one shadow tap. Colours are in gamma space throughout.

const VARYINGS = /* glsl */ `
  varying vec2 vUv;
  varying vec3 vShade, vSun, vShadowCoordinate, vHaze;
  #ifdef GLOSSY
    varying vec3 vNormal, vView;
    varying float vClarity;
  #endif
`;

export const SURFACE_VERTEX_SHADER = /* glsl */ `
  uniform mat4 shadowMatrix;
  uniform vec3 sunDirection, skyLight, groundLight, sunLight, fogColour;
  uniform float fogDensity;
  ${VARYINGS}

  void main() {
    vec4 world = modelMatrix * vec4(position, 1.0);
    vec4 eye = viewMatrix * world;
    vec3 worldNormal = normalize(mat3(modelMatrix) * normal);
    vec3 view = cameraPosition - world.xyz;
    float range = length(view);
    float clarity = exp(-max(range - 15.0, 0.0) * fogDensity);

    vec3 albedo = vec3(clarity);
    #ifdef USE_COLOR
      albedo *= color.rgb;
    #endif
    vec3 ambient = mix(groundLight, skyLight, worldNormal.y * 0.5 + 0.5);
    ambient *= 0.87 + 0.26 * min(world.y / 8.0, 1.0);
    #ifdef HEADLAMPS
      float beam = 1.0 - smoothstep(0.1, 0.42, abs(eye.x + 1.0) / max(-eye.z, 1.0));
      float facing = 0.45 + max(dot(worldNormal, view / range), 0.0);
      ambient += vec3(1.0, 0.93, 0.78) * beam * facing * exp(-range / 42.0) * (1.0 - smoothstep(1.5, 4.0, world.y));
    #endif
    #ifdef EMISSIVE
      ambient = vec3(0.95, 0.85, 0.68);
    #endif
    vec3 direct = sunLight * max(dot(worldNormal, sunDirection), 0.0);
    vShade = albedo * pow(ambient, vec3(0.4545));
    vSun = albedo * pow(ambient + direct, vec3(0.4545)) - vShade;
    vHaze = fogColour * (1.0 - clarity);
    #ifdef WET
      float sheen = 0.3 * pow(1.0 - abs(view.y) / range, 9.0);
      vShade *= 0.66;
      vHaze += fogColour * sheen * clarity;
    #endif

    vUv = uv;
    vShadowCoordinate = (shadowMatrix * vec4(world.xyz + worldNormal * 0.09 + sunDirection * 0.08, 1.0)).xyz;
    #ifdef GLOSSY
      vNormal = worldNormal;
      vView = view;
      vClarity = clarity;
    #endif
    gl_Position = projectionMatrix * eye;
  }
`;

export const SURFACE_FRAGMENT_SHADER = /* glsl */ `
  uniform sampler2D colourMap;
  #ifdef SHADOWED
    uniform highp sampler2DShadow shadowMap;
  #endif
  #ifdef GLOSSY
    uniform samplerCube reflectionMap;
    uniform vec3 sunDirection;
  #endif
  ${VARYINGS}

  void main() {
    vec4 texel = vec4(1.0);
    #ifdef TEXTURED
      texel = texture(colourMap, vUv, -0.4);
    #endif
    #ifdef CUTOUT
      if (texel.a < 0.45) discard;
      // Transparent texels are black, so filtering has premultiplied the colour.
      texel /= texel.a;
    #endif
    float sunVisibility = 1.0;
    #ifdef SHADOWED
      sunVisibility = texture(shadowMap, vShadowCoordinate);
    #endif
    vec3 colour = texel.rgb * (vShade + vSun * sunVisibility);

    #ifdef GLOSSY
      vec3 surfaceNormal = normalize(vNormal);
      vec3 view = normalize(vView);
      vec3 reflected = reflect(-view, surfaceNormal);
      float grazing = 1.0 - max(dot(surfaceNormal, view), 0.0);
      grazing *= grazing;
      float fresnel = 0.05 + 0.45 * grazing * grazing;
      vec3 reflection = texture(reflectionMap, reflected).rgb * vClarity;
      colour = sqrt(mix(colour * colour * 0.88, reflection * reflection * 1.2, fresnel));
      texel.a = min(texel.a + fresnel, 1.0);
      #ifdef SHADOWED
        colour += sunVisibility * 0.5 * smoothstep(0.985, 1.0, dot(reflected, sunDirection));
      #endif
    #endif

    colour = min(colour + vHaze, 1.0);
    gl_FragColor = vec4(mix(colour, colour * colour * (3.0 - 2.0 * colour), 0.28), texel.a);
  }
`;

/** Flattens a mesh onto the ground along the sun's direction. */
export const PLANAR_SHADOW_VERTEX_SHADER = /* glsl */ `
  uniform mat4 shadowMatrix;
  uniform vec3 sunDirection;
  uniform float groundHeight;
  varying vec3 vShadowCoordinate;

  void main() {
    vec4 world = modelMatrix * vec4(position, 1.0);
    world.xyz -= sunDirection * (world.y - groundHeight - 0.035) / sunDirection.y;
    vShadowCoordinate = (shadowMatrix * (world + vec4(0.0, 0.12, 0.0, 0.0))).xyz;
    gl_Position = projectionMatrix * viewMatrix * world;
  }
`;

/** Darkens only ground that the static shadow map leaves sunlit. */
export const PLANAR_SHADOW_FRAGMENT_SHADER = /* glsl */ `
  uniform highp sampler2DShadow shadowMap;
  varying vec3 vShadowCoordinate;

  void main() {
    gl_FragColor = vec4(0.0, 0.015, 0.05, 0.36 * texture(shadowMap, vShadowCoordinate));
  }
`;
